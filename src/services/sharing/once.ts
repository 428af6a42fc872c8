/** A second tap joins the first: Android refuses to open two sheets or dialogs. */
export function createOnce<Result>() {
  const underWay = new Map<string, Promise<Result>>();

  return (key: string, work: () => Promise<Result>): Promise<Result> => {
    const result = underWay.get(key) ?? work().finally(() => underWay.delete(key));
    underWay.set(key, result);
    return result;
  };
}
