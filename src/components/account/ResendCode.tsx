import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { colors, tw } from '../../constants/theme';
import { getErrorMessage } from '../../services/api/errors';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Text } from '../ui/Text';
import { useShowToast } from '../ui/Toast';
import { getResendDelaySeconds } from './sentCode';

/** At most three characters fit in the circle. */
function formatRemainingTime(seconds: number): string {
  if (seconds > 3600) {
    return `${Math.ceil(seconds / 3600)}h`;
  }
  return seconds > 60 ? `${Math.ceil(seconds / 60)}m` : String(seconds);
}

export type ResendCodeProps = {
  resendTime: number;
  onResend: () => Promise<void>;
};

function ResendButton({
  onResend,
}: Pick<ResendCodeProps, 'onResend'>): ReactElement {
  const showToast = useShowToast();
  const isOffline = useAppSelector(selectIsOffline);
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const resendCode = (): void => {
    setIsSending(true);
    onResend()
      .then(() => showToast({ message: 'New code sent' }))
      .catch(error => setErrorMessage(getErrorMessage(error)))
      .finally(() => setIsSending(false));
  };

  return (
    <View style={tw`gap-2`}>
      <Button
        label="Send a new code"
        icon={RotateCw}
        variant="secondary"
        size="small"
        isLoading={isSending}
        isDisabled={isOffline}
        onPress={resendCode}
        style={tw`self-start`}
      />
      <ErrorText message={errorMessage} />
    </View>
  );
}

function ResendTimer({ resendTime, onResend }: ResendCodeProps): ReactElement {
  const [delaySeconds, setDelaySeconds] = useState(() =>
    getResendDelaySeconds(resendTime),
  );

  if (delaySeconds === 0) {
    return <ResendButton onResend={onResend} />;
  }
  return (
    <View
      accessible
      role="timer"
      style={tw`min-h-10 flex-row items-center gap-2.5`}
    >
      <CountdownCircleTimer
        isPlaying
        duration={delaySeconds}
        updateInterval={1}
        size={38}
        strokeWidth={3}
        colors={colors.accent}
        trailColor={colors['surface-selected']}
        onComplete={() => setDelaySeconds(0)}
      >
        {({ remainingTime }) => (
          <Text variant="figure" allowFontScaling={false}>
            {formatRemainingTime(remainingTime)}
          </Text>
        )}
      </CountdownCircleTimer>
      <Text variant="secondary" color="secondary" style={tw`flex-1`}>
        {delaySeconds > 60
          ? 'You can ask for a new code later'
          : 'You can ask for a new code soon'}
      </Text>
    </View>
  );
}

/** A countdown to `resendTime`, then a button. A new `resendTime` restarts it. */
export function ResendCode(props: ResendCodeProps): ReactElement {
  return <ResendTimer key={props.resendTime} {...props} />;
}
