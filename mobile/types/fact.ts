/** One field of a record in the user's words. */
export interface Fact {
  label: string;
  value: string;
}
