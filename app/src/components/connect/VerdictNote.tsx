import { Note, type LabelledAction } from '@components';
import type { Reason, Verdict } from '@ecm/core/connect';
import { errorText, useT, type StringKey } from '@i18n';
import { View } from 'react-native';
import { VERDICT_LOOK } from './verdict-look';

export interface VerdictNoteProps {
  verdict: Verdict;
  onCertificate: () => void;
  /** Takes up the address that a redirect leads to. */
  onMove: (baseUrl: string) => void;
  /** Opens the profile, where a different server can be accepted. */
  onReview?: () => void;
}

/** Where the platform hides the cause, every likely one is named. */
const LIKELY: Partial<Record<Reason, StringKey[]>> = {
  no_answer: ['verdict.likelyAddress', 'verdict.likelyDown', 'verdict.likelyCertificate'],
  hidden_reply: ['verdict.likelyPage', 'verdict.likelyRedirect', 'verdict.likelyProxy'],
};

export function VerdictNote({ verdict, onCertificate, onMove, onReview }: VerdictNoteProps) {
  const t = useT();
  const look = { ...VERDICT_LOOK[verdict.result], title: t(`verdict.${verdict.result}`) };
  const { health } = verdict;
  const server = health && t('verdict.server', { name: health.name, version: health.version });

  if (verdict.result === 'reachable') {
    return (
      <View aria-live="polite">
        <Note
          {...look}
          text={`${server} · ${t('verdict.roundTrip', { ms: verdict.roundTripMs })}`}
        />
      </View>
    );
  }

  const { reason, movedTo } = verdict;
  const likely = LIKELY[reason]?.map(key => t(key));
  const steps = { label: t('verdict.certificateSteps'), onPress: onCertificate };
  const actions: Partial<Record<Reason, LabelledAction>> = {
    certificate_untrusted: steps,
    no_answer: steps,
    redirect: movedTo
      ? { label: t('verdict.useNewAddress'), onPress: () => onMove(movedTo) }
      : undefined,
    other_server: onReview && { label: t('verdict.review'), onPress: onReview },
  };
  const redirect = movedTo ? t('verdict.movedTo', { address: movedTo }) : t('verdict.movedNowhere');
  const detail = reason === 'redirect' ? redirect : server;
  return (
    <View aria-live="polite">
      <Note
        {...look}
        text={[errorText({ code: reason }), likely && t('verdict.likely')]
          .filter(Boolean)
          .join(' ')}
        lines={likely ?? (detail ? [detail] : undefined)}
        action={actions[reason]}
      />
    </View>
  );
}
