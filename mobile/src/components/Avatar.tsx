import type { IconName } from '@/constants/icons';
import { AVATAR_SIZES, RADII, type TextVariant, type Tone } from '@/constants/theme';
import { useDownload } from '@/hooks/use-download';
import { useName, usePersonNames } from '@/hooks/use-names';
import { isIdOfKind } from '@deskfolk/contract';
import { sum } from 'es-toolkit';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Box } from './Box';
import { Icon } from './Icon';
import { Mark } from './Mark';
import { Text } from './Text';

type AvatarSize = keyof typeof AVATAR_SIZES;

const TONES: Tone[] = ['warning', 'agent', 'review', 'danger', 'success'];
const INITIALS_VARIANTS: Record<AvatarSize, TextVariant> = {
  small: 'badge',
  medium: 'strong',
  large: 'button',
  huge: 'pageTitle',
};
const MARK_SCALE = 0.56;

function chooseTone(name: string): Tone {
  return (
    TONES[
      sum(Array.from(name, (character, index) => character.charCodeAt(0) * (index + 1))) %
        TONES.length
    ] ?? 'neutral'
  );
}

function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** People and groups are circles. Agents are rounded squares. */
export function Avatar({
  name,
  size = 'large',
  isAgent,
}: {
  name: string;
  size?: AvatarSize;
  isAgent?: boolean;
}) {
  const tone = name ? chooseTone(name) : 'neutral';
  const agentRadius = size === 'small' ? 'badge' : 'field';
  return (
    <Box
      aria-hidden
      width={AVATAR_SIZES[size]}
      height={AVATAR_SIZES[size]}
      alignItems="center"
      justifyContent="center"
      borderRadius={isAgent ? agentRadius : 'pill'}
      backgroundColor={`${tone}Tint`}
    >
      {isAgent ? (
        <Mark size={AVATAR_SIZES[size] * MARK_SCALE} color={tone} />
      ) : (
        <Text
          variant={INITIALS_VARIANTS[size]}
          color={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {getInitials(name)}
        </Text>
      )}
    </Box>
  );
}

function Photo({ fileId }: { fileId: string }) {
  const uri = useDownload({ routeName: 'getPhoto', id: fileId }).data;
  return (
    <Image
      source={uri}
      recyclingKey={fileId}
      accessibilityLabel=""
      cachePolicy="memory"
      style={[StyleSheet.absoluteFill, { borderRadius: RADII.pill }]}
    />
  );
}

/** The avatar of a user or agent of the current portal. */
export function MemberAvatar({ id, size = 'large' }: { id: string; size?: AvatarSize }) {
  const isAgent = isIdOfKind(id, 'agent');
  const [person] = usePersonNames(isAgent ? [] : [id]);
  return (
    <Box width={AVATAR_SIZES[size]}>
      <Avatar name={useName(id)} size={size} isAgent={isAgent} />
      {person?.avatarFileId && <Photo fileId={person.avatarFileId} />}
    </Box>
  );
}

export function IconAvatar({ icon }: { icon: IconName }) {
  return (
    <Box
      width={AVATAR_SIZES.large}
      height={AVATAR_SIZES.large}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      backgroundColor="fill"
    >
      <Icon name={icon} color="mutedOnFill" />
    </Box>
  );
}
