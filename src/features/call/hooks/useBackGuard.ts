import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useGoBack, useLeaveGuard } from '@/components';
import { confirm } from '@/state/confirm';

/** Asks before Back hangs up, since a stroke begun at the screen's edge can be the Back gesture. */
export function useBackGuard(inCall: boolean) {
  const { t } = useTranslation('call');
  useLeaveGuard(inCall, () =>
    confirm({
      title: t('goingBack.title'),
      message: t('goingBack.message'),
      confirmLabel: t('goingBack.confirm'),
      cancelLabel: t('goingBack.stay'),
      interruptsBack: true,
    }),
  );

  // With no screen behind the board, as after a link, Android's Back would leave the app unasked.
  const goBack = useGoBack();
  useFocusEffect(
    useCallback(() => {
      if (!inCall || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        goBack();
        return true;
      });
      return () => back.remove();
    }, [inCall, goBack]),
  );
}
