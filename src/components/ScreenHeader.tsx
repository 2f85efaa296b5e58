import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Heading, IconButton, Row, size, space, Stack, Text, useWideWindow } from '@/design-system';
import { useGoBack } from './useGoBack';

/** On a phone a longer title, such as a person's name, is set smaller so that it can be read. */
const LONGEST_LARGE_TITLE = 24;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `HeaderButton`s beside the title. */
  actions?: ReactNode;
}

export function ScreenHeader(props: ScreenHeaderProps & { isTab: boolean }) {
  const { title, subtitle, actions, isTab } = props;
  const { t } = useTranslation();
  const wide = useWideWindow();
  const goBack = useGoBack();
  const small = !wide && title.length > LONGEST_LARGE_TITLE;
  const usual = wide && isTab ? 'display' : 'title';
  return (
    <Row align="flex-start">
      {!isTab && (
        <IconButton icon={ArrowLeft} label={t('back')} onPress={goBack} style={styles.back} />
      )}
      <Stack gap="none" grow justify="center" style={styles.titles}>
        <Heading level={1} variant={small ? 'heading' : usual} numberOfLines={small ? 3 : 2}>
          {title}
        </Heading>
        {subtitle ? (
          <Text color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  back: { marginLeft: -space.sm },
  titles: { minHeight: size.target },
});
