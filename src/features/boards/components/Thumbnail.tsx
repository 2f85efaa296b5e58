import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import PenLine from 'lucide-react-native/icons/pen-line';
import { Image, StyleSheet, View } from 'react-native';
import { fixedColors, Icon, radius, themedStyles } from '@/design-system';
import { useServices } from '@/services/context';
import type { BoardPlace } from '@/services/sync';

export interface ThumbnailProps {
  place: BoardPlace;
  thumbnailId: string | null;
}

export function Thumbnail({ place, thumbnailId }: ThumbnailProps) {
  const styles = useStyles();
  const { media } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['thumbnail', place, thumbnailId],
    queryFn: thumbnailId ? () => media.getUrl(thumbnailId, place) : skipToken,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return (
    <View aria-hidden style={[styles.frame, uri !== undefined && styles.paper]}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon glyph={PenLine} color="outline" />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.ground,
  },
  paper: { backgroundColor: fixedColors.paper },
}));
