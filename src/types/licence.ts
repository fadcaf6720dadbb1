/** An entry of assets/data/licences.json. */
export interface LibraryLicence {
  /** The npm package's name. */
  name: string;
  /** An SPDX expression. */
  licence: string;
  /** The package's licence and notice files; empty if it publishes none. */
  text: string;
}
