/** Someone as a file gives them, before anything is checked. */
export interface Contact {
  /** The spreadsheet's row, or the card's rank, from 1. */
  row: number;
  name: string;
  /** Mobiles first. */
  phones: string[];
  emails: string[];
  /** Street addresses. */
  homes: string[];
  notes: string;
}
