import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { WidgetPage } from '../../domain/widgets/widgetPage';
import type { Palette } from '../../theme/palette';

type Colours = Pick<Palette, 'surface' | 'onSurface' | 'onSurfaceVariant' | 'primary' | 'error'>;

export interface IosWidgetProps {
  short: WidgetPage;
  tall: WidgetPage;
  link: string;
  light: Colours;
  dark: Colours;
}

/**
 * Babel turns this function into a string that iOS runs outside the app, so it can use nothing but
 * its arguments and SwiftUI's parts. The widget gallery calls it with no props.
 */
export function IosTodayWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';
  const isTall = environment.widgetFamily === 'systemLarge';
  const page = isTall ? props.tall : props.short;
  if (!page) return <Text modifiers={[containerBackground('clear', 'widget')]}>Today</Text>;

  const colours = environment.colorScheme === 'dark' ? props.dark : props.light;
  const symbols = {
    task: 'square',
    overdue: 'exclamationmark.square',
    habit: 'circle',
    checked: 'checkmark.circle.fill',
  } as const;
  const line = (size: number, colour: string, weight: 'regular' | 'bold' = 'regular') => [
    font({ size, weight }),
    foregroundStyle(colour),
    lineLimit(1),
  ];

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[containerBackground(colours.surface, 'widget'), widgetURL(props.link)]}
    >
      <HStack>
        <Text modifiers={line(15, colours.primary, 'bold')}>{page.heading}</Text>
        <Spacer />
      </HStack>
      <Text modifiers={line(12, colours.onSurfaceVariant)}>{page.summary}</Text>
      {page.rows.map((row) => (
        <Link key={row.link} destination={row.link} modifiers={[accessibilityLabel(row.label)]}>
          <HStack spacing={6} modifiers={[frame({ height: isTall ? 27 : 21 })]}>
            <Image
              systemName={symbols[row.kind]}
              size={13}
              color={row.kind === 'overdue' ? colours.error : colours.primary}
            />
            <Text modifiers={[privacySensitive()].concat(line(13, colours.onSurface))}>
              {row.text}
            </Text>
            <Spacer />
          </HStack>
        </Link>
      ))}
      <Spacer minLength={0} />
    </VStack>
  );
}
