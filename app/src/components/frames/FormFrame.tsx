import { useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { Button } from '@components/buttons/Button';
import { Row } from '@components/common/Layout';
import { Note } from '@components/common/Note';
import type { FormHandle } from '@components/inputs/useSchemaForm';
import type { BarProps } from './Frame';
import { FrameContext } from './FrameContext';
import { PageFrame } from './PageFrame';
import { useLeaveGuard } from './useLeaveGuard';

export interface FormFrameProps extends BarProps {
  form: FormHandle;
  saveLabel?: string;
  saveDisabled?: boolean;
  /** For a form that saves on the device. */
  worksOffline?: boolean;
  children?: ReactNode;
}

export function FormFrame({
  form,
  saveLabel,
  saveDisabled,
  worksOffline,
  ...page
}: FormFrameProps) {
  const t = useT();
  const navigation = useNavigation();
  const blocked = useContext(FrameContext).offline && !worksOffline;
  useLeaveGuard(form.dirty, form.busy);

  const footer = (
    <>
      {blocked ? (
        <Note icon="cloud-off-outline" text={t('common.needsConnection')} />
      ) : form.failure ? (
        <Note tone="danger" text={form.failure} />
      ) : null}
      <Row wrap>
        <Button
          variant="outline"
          grow
          label={t('common.cancel')}
          onPress={() => navigation.goBack()}
        />
        <Button
          variant="gold"
          grow={3}
          label={saveLabel ?? t('common.save')}
          busy={form.busy}
          disabled={blocked || saveDisabled}
          onPress={form.submit}
        />
      </Row>
    </>
  );
  return <PageFrame {...page} footer={footer} />;
}
