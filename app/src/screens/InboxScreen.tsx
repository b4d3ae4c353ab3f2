import { PageFrame, StateView } from '@components';
import { useInboxStack } from '@hooks/useInboxStack';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { FilingSheet } from '@screens/parts/documents/FilingSheet';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const t = useT();
  const stack = useInboxStack();
  return stack.file ? (
    <FilingSheet key={stack.file.id} file={stack.file} stack={stack} />
  ) : (
    <PageFrame title={t('files.inbox')} query={stack.query}>
      <StateView
        icon="check-all"
        tone="success"
        title={t('inbox.allFiled')}
        hint={t('inbox.allFiledHint')}
        action={{ label: t('files.scan'), onPress: () => navigation.navigate('Scan') }}
      />
    </PageFrame>
  );
}
