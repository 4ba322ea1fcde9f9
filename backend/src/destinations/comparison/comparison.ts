export interface Comparison {
  confirmedCount: number;
  /** One message for each contradicted entry. It holds no value of a reference, only a difference. */
  contradictions: string[];
  /** The entries about which the references say nothing certain. */
  uncheckedCount: number;
}
