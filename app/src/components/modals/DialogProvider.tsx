import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { ActionSheet, type ActionList, type SheetAction } from './ActionSheet';
import { ChoiceDialog, type Choice } from './ChoiceDialog';
import { PromptDialog, type Prompt } from './PromptDialog';
import { QuestionDialog, type Question } from './QuestionDialog';
import type { Asking } from './types';

/** Each promise settles once its dialog has left the screen. */
export interface Dialogs {
  confirm: (question: Question) => Promise<boolean>;
  choose: <Value>(choice: Choice<Value>) => Promise<Value | undefined>;
  prompt: (prompt: Prompt) => Promise<string | undefined>;
  actions: (list: ActionList) => void;
}

interface Request<Answer> {
  render: (asking: Asking<Answer>) => ReactNode;
  finish: (answer?: Answer) => void;
}

function Asked<Answer>({ render, finish }: Request<Answer>) {
  const [reply, setReply] = useState<{ value?: Answer }>();
  return render({
    visible: !reply,
    answer: value => setReply(first => first ?? { value }),
    onClosed: () => finish(reply?.value),
  });
}

const DialogContext = createContext<Dialogs | undefined>(undefined);

/** Shows one dialog at a time, in the order in which they were asked for. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<ReactNode[]>([]);

  const dialogs = useMemo((): Dialogs => {
    let serial = 0;
    function ask<Answer>(render: Request<Answer>['render']): Promise<Answer | undefined> {
      return new Promise(resolve => {
        const finish = (answer?: Answer) => {
          setQueue(waiting => waiting.slice(1));
          resolve(answer);
        };
        const dialog = <Asked key={serial++} render={render} finish={finish} />;
        setQueue(waiting => [...waiting, dialog]);
      });
    }
    return {
      confirm: question =>
        ask<boolean>(asking => <QuestionDialog {...question} {...asking} />).then(Boolean),
      choose: <Value,>(choice: Choice<Value>) =>
        ask<Value>(asking => <ChoiceDialog {...choice} {...asking} />),
      prompt: prompt => ask<string>(asking => <PromptDialog {...prompt} {...asking} />),
      actions: list =>
        void ask<SheetAction>(asking => <ActionSheet {...list} {...asking} />).then(action =>
          action?.onPress(),
        ),
    };
  }, []);

  return (
    <DialogContext value={dialogs}>
      {children}
      {queue[0]}
    </DialogContext>
  );
}

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogContext);
  if (!dialogs) {
    throw new Error('useDialogs needs a DialogProvider above it');
  }
  return dialogs;
}
