/** A grid of text. Every source is converted to this form, so one pipeline serves them all. */
export interface Sheet {
  name: string;
  /** Includes empty rows, so index + 1 is the row number that a spreadsheet shows. */
  rows: string[][];
  /** Set if the rows are contacts. Their columns are known, and `rows` has no header row. */
  contactHeaders?: string[];
}
