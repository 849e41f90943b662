import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Badge,
  Banner,
  Button,
  RowGroup,
  SectionLabel,
  Text,
} from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ParticipantDetail, RequestDetail } from '@/lib/api/generated';

import {
  DELIVERY_FAILURE_TEXTS,
  describeParticipant,
  formatNames,
  formatParticipantName,
  getStatusBadge,
  listUnreachedParticipants,
} from './participants';

interface ParticipantRowProps {
  request: RequestDetail;
  participant: ParticipantDetail;
}

function DeliveryFailureNote({ request, participant }: ParticipantRowProps) {
  const { share } = useDeviceServices();
  const { showError } = useFeedback();
  const { name, deliveryFailure, personalUrl } = participant;
  if (!deliveryFailure || request.group === 'past' || request.group === 'expired') return null;

  const invitation =
    request.status === 'scheduled'
      ? `Here are the details for “${request.title}”:`
      : `Which times work for “${request.title}”?`;
  return (
    <>
      <Text variant="caption" color="error">
        {DELIVERY_FAILURE_TEXTS[deliveryFailure]}
      </Text>
      {personalUrl && (
        <Button
          variant="tinted"
          size="small"
          icon="share"
          label="Share their link"
          aria-label={`Share their link with ${name}`}
          onPress={() => share.shareText(`${invitation} ${personalUrl}`).catch(showError)}
          style={styles.shareButton}
        />
      )}
    </>
  );
}

function ParticipantRow({ request, participant }: ParticipantRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <Avatar {...participant} />
      <View style={styles.body}>
        <View accessible>
          <View style={[styles.heading, !isLargeText && styles.inlineHeading]}>
            <Text variant="bodyStrong" style={isLargeText ? styles.stackedName : styles.inlineName}>
              {formatParticipantName(request, participant)}
            </Text>
            <Badge {...getStatusBadge(request, participant)} />
          </View>
          <Text variant="caption" color="muted">
            {describeParticipant(participant)}
          </Text>
        </View>
        <DeliveryFailureNote request={request} participant={participant} />
      </View>
    </View>
  );
}

/** Renders nothing if every message was delivered. */
export function UnreachedBanner({ request }: { request: RequestDetail }) {
  const unreached = listUnreachedParticipants(request);
  if (unreached.length === 0) return null;
  const hasLink = unreached.some(({ personalUrl }) => personalUrl);
  return (
    <Banner
      tone="warning"
      title={`We couldn’t reach ${formatNames(unreached)}.`}
      message={hasLink ? 'Share their link from the list below.' : 'They can reply in the app.'}
    />
  );
}

export function PeopleSection({ request }: { request: RequestDetail }) {
  return (
    <>
      <SectionLabel label="People" count={request.participants.length} />
      <RowGroup>
        {request.participants.map((participant) => (
          <ParticipantRow key={participant.id} request={request} participant={participant} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  heading: { alignItems: 'flex-start', columnGap: spacing.sm },
  inlineHeading: { flexDirection: 'row' },
  inlineName: { flex: 1 },
  stackedName: { alignSelf: 'stretch' },
  shareButton: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
