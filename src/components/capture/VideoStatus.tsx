import { YStack } from '@tamagui/stacks';
import { millisecondsInSecond } from 'date-fns/constants';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_RECORDED_VIDEO_SEC } from '@daytile/domain/limits';

import { AppText } from '@/components/ui/AppText';
import { formatDuration } from '@/utils/format-duration';

function RecordingTimer(): ReactElement {
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSec((seconds) => Math.min(seconds + 1, MAX_RECORDED_VIDEO_SEC)),
      millisecondsInSecond,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <AppText role="timer" variant="label" color="onFill" isTabular>
      {formatDuration(elapsedSec)} / {formatDuration(MAX_RECORDED_VIDEO_SEC)}
    </AppText>
  );
}

export interface VideoStatusProps {
  isRecording: boolean;
  isMuted: boolean;
}

export function VideoStatus({ isRecording, isMuted }: VideoStatusProps): ReactElement {
  const { t } = useTranslation('capture');

  return (
    <YStack
      alignSelf="center"
      paddingHorizontal="$3"
      paddingVertical="$1.5"
      borderRadius="$full"
      backgroundColor={isRecording ? '$dangerFill' : '$scrim'}
    >
      {isRecording ? (
        <RecordingTimer />
      ) : (
        <AppText variant="label" color="onFill">
          {t(isMuted ? 'mutedVideoLimit' : 'videoLimit', { seconds: MAX_RECORDED_VIDEO_SEC })}
        </AppText>
      )}
    </YStack>
  );
}
