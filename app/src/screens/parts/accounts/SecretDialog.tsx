import { Button, Dialog, Note, Text, Tray, ValueRow, type IconName } from '@components';
import { errorText, useT } from '@i18n';
import { passOn, PASSING_ON } from '@platform/share';
import { useState } from 'react';

export interface SecretDialogProps {
  title: string;
  icon: IconName;
  message: string;
  values: { label: string; value: string }[];
  /** What the share sheet or the clipboard gets. */
  text: string;
  onClosed: () => void;
}

/** Shows what the server hands out only once, so nothing but its own button closes it. */
export function SecretDialog({ values, text, ...dialog }: SecretDialogProps) {
  const t = useT();
  const [visible, setVisible] = useState(true);
  const [outcome, setOutcome] = useState<{ error?: unknown }>();
  const copies = PASSING_ON === 'copy';

  const footer = (
    <>
      <Button grow variant="outline" label={t('common.done')} onPress={() => setVisible(false)} />
      <Button
        grow
        variant="gold"
        icon={copies ? 'content-copy' : 'share-variant'}
        label={t(`common.${PASSING_ON}`)}
        onPress={() =>
          passOn(text).then(
            () => setOutcome({}),
            error => setOutcome({ error }),
          )
        }
      />
    </>
  );
  return (
    <Dialog {...dialog} visible={visible} onClose={() => undefined} footer={footer}>
      {values.map(({ label, value }) => (
        <ValueRow key={label} label={label}>
          <Tray>
            <Text variant="code" selectable>
              {value}
            </Text>
          </Tray>
        </ValueRow>
      ))}
      {outcome?.error ? (
        <Note tone="danger" text={errorText(outcome.error)} />
      ) : (
        outcome && copies && <Note tone="success" text={t('common.copied')} />
      )}
    </Dialog>
  );
}
