import { useEvent } from 'expo';
import type { VideoPlayer } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { formatDuration } from '@/lib/media/format-media';

const REWIND_INTERVAL_S = 5;

interface VideoControlsProps {
  player: VideoPlayer;
  durationS: number | null;
}

export function togglePlayback(player: VideoPlayer): void {
  if (player.playing) player.pause();
  else player.play();
}

export function VideoControls({ player, durationS }: VideoControlsProps): ReactNode {
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const positionS = useEvent(player, 'timeUpdate')?.currentTime ?? 0;

  if (status === 'error') return <Banner tone="neutral" message="This video can’t be played." />;
  return (
    <View style={styles.row}>
      <IconButton
        variant="primary"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        size={22}
        onPress={() => togglePlayback(player)}
      />
      <View style={styles.timeline}>
        <ProgressBar
          label="Playback position"
          fraction={durationS ? Math.min(positionS / durationS, 1) : 0}
        />
        <View style={styles.times}>
          <Text variant="caption" color="textSecondary">
            {formatDuration(positionS)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {durationS !== null && formatDuration(durationS)}
          </Text>
        </View>
      </View>
      <IconButton
        variant="neutral"
        icon="play-back"
        label={`Go back ${REWIND_INTERVAL_S} seconds`}
        size={20}
        onPress={() => player.seekBy(-REWIND_INTERVAL_S)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  timeline: { flex: 1, gap: spacing.xs, paddingTop: spacing.md },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
