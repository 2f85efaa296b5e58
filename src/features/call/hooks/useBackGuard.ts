import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useGoBack } from '@/components';
import { confirm } from '@/state/confirm';

/** On Android a stroke begun at the screen's edge is the Back gesture, which would hang up. */
export function useBackGuard(inCall: boolean) {
  const { t } = useTranslation('call');
  const goBack = useGoBack();
  useFocusEffect(
    useCallback(() => {
      if (!inCall || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        void confirm({
          title: t('goingBack.title'),
          message: t('goingBack.message'),
          confirmLabel: t('goingBack.confirm'),
          cancelLabel: t('goingBack.stay'),
        }).then((leaving) => leaving && goBack());
        return true;
      });
      return () => back.remove();
    }, [inCall, t, goBack]),
  );
}
