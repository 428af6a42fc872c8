/** A piece of other people's work that ships in the app. */
export interface Work {
  name: string;
  group: 'Engines' | 'Fonts' | 'Android libraries' | 'Packages';
  /** Its version, or what it does. */
  detail: string;
  licence: string;
  /** Its notices, as places in `texts`. */
  textIndexes: number[];
}

export interface Licences {
  /** In the order that they are shown. */
  works: Work[];
  /** Each text once, since many works share one. */
  texts: string[];
}
