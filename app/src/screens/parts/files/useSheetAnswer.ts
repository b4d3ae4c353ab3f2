import { useRef } from 'react';

export interface ChooserProps<Answer> {
  visible: boolean;
  /** Asks to be hidden, with or without an answer. */
  onClose: () => void;
  /** Called once the sheet has left the screen, so that another dialog may follow. */
  onChoose: (answer: Answer) => void;
  /** Called in place of `onChoose` if nothing was chosen. */
  onCancelled?: () => void;
}

/** Holds a chooser's answer back until its sheet has gone. */
export function useSheetAnswer<Answer>({
  visible,
  onClose,
  onChoose,
  onCancelled,
}: ChooserProps<Answer>) {
  const given = useRef<{ answer: Answer }>(undefined);
  return {
    give(answer: Answer): void {
      given.current = { answer };
      onClose();
    },
    sheet: {
      visible,
      onClose,
      scroll: false,
      onClosed(): void {
        const reply = given.current;
        given.current = undefined;
        if (reply) {
          onChoose(reply.answer);
        } else {
          onCancelled?.();
        }
      },
    },
  };
}
