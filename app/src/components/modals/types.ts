/** What the provider hands to each dialog that it shows. */
export interface Asking<Answer> {
  visible: boolean;
  /** Closes the dialog, with no answer if it was dismissed. */
  answer: (value?: Answer) => void;
  onClosed: () => void;
}
