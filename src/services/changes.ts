export type Subject =
  'library' | 'jobs' | 'progress' | 'scans' | 'previews' | 'settings' | 'edits' | 'signatures';

export type Changes = ReturnType<typeof createChanges>;

/** Tells the screens what to read again. */
export function createChanges() {
  const subscriptions = new Set<{ subject: Subject; listener(): void }>();

  return {
    subscribe(subject: Subject, listener: () => void): () => void {
      const subscription = { subject, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    emit(...subjects: Subject[]): void {
      for (const { subject, listener } of Array.from(subscriptions)) {
        try {
          if (subjects.includes(subject)) listener();
        } catch (error) {
          // Reported apart from the change, which is saved and must not look as if it had failed.
          void Promise.reject(error);
        }
      }
    },
  };
}
