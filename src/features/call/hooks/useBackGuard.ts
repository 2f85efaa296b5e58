import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useGoBack } from '@/components';
import { askBeforeUnload } from '@/services/device/askBeforeUnload';
import { confirm } from '@/state/confirm';

/** Asks before Back hangs up, since a stroke begun at the screen's edge can be the Back gesture. */
export function useBackGuard(inCall: boolean) {
  const { t } = useTranslation('call');
  const navigation = useNavigation();
  usePreventRemove(inCall, async ({ data }) => {
    const leaving = await confirm({
      title: t('goingBack.title'),
      message: t('goingBack.message'),
      confirmLabel: t('goingBack.confirm'),
      cancelLabel: t('goingBack.stay'),
      interruptsBack: true,
    });
    if (leaving) navigation.dispatch(data.action);
  });

  // With no screen behind the board, as after a link, Back would leave the app unasked.
  useEffect(() => (inCall ? askBeforeUnload() : undefined), [inCall]);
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
