import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import { TODAY_LINK } from '../../domain/shortcuts/shortcut';
import type { TodaySnapshot, WidgetRow } from '../../domain/widgets/todaySnapshot';
import { widgetPage, type WidgetPage } from '../../domain/widgets/widgetPage';
import { radius, space, TOUCH_TARGET } from '../../theme/metrics';
import { darkPalette, lightPalette, type Palette } from '../../theme/palette';

const HEADER_HEIGHT = 56;
const MARK = 16;

const opens = (uri: string) => ({ clickAction: 'OPEN_URI', clickActionData: { uri } });
const hex = (colour: string) => colour as HexColor;

/** The library calls these components itself and paints the result, so they can use no hooks. */
export function androidTodayWidget(snapshot: TodaySnapshot | undefined, height: number) {
  const page = widgetPage(
    snapshot,
    Math.max(0, Math.floor((height - HEADER_HEIGHT) / TOUCH_TARGET)),
  );
  return {
    light: <Page page={page} colours={lightPalette} />,
    dark: <Page page={page} colours={darkPalette} />,
  };
}

function Page({ page, colours }: { page: WidgetPage; colours: Palette }) {
  return (
    <FlexWidget
      {...opens(TODAY_LINK)}
      accessibilityLabel={`${page.heading}. ${page.summary}`}
      style={{ ...styles.page, backgroundColor: hex(colours.surface) }}
    >
      <FlexWidget style={styles.header}>
        <TextWidget
          text={page.heading}
          style={{ ...styles.heading, color: hex(colours.primary) }}
        />
        <TextWidget
          text={page.summary}
          style={{ fontSize: 12, color: hex(colours.onSurfaceVariant) }}
        />
      </FlexWidget>
      {page.rows.map((row) => (
        <Row key={row.link} row={row} colours={colours} />
      ))}
    </FlexWidget>
  );
}

function Row({ row, colours }: { row: WidgetRow; colours: Palette }) {
  const isOverdue = row.kind === 'overdue';
  const ink = hex(isOverdue ? colours.error : colours.primary);
  const mark = {
    ...styles.mark,
    borderColor: ink,
    borderRadius: isOverdue || row.kind === 'task' ? 4 : MARK / 2,
    backgroundColor: row.kind === 'checked' ? ink : hex(colours.surface),
  };
  return (
    <FlexWidget {...opens(row.link)} accessibilityLabel={row.label} style={styles.row}>
      <FlexWidget style={mark} />
      <FlexWidget style={styles.fill}>
        <TextWidget
          text={row.text}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 14, color: hex(colours.onSurface) }}
        />
      </FlexWidget>
      {isOverdue && <TextWidget text="Overdue" style={{ fontSize: 12, color: ink }} />}
    </FlexWidget>
  );
}

const styles = {
  page: {
    width: 'match_parent',
    height: 'match_parent',
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
  },
  header: { height: HEADER_HEIGHT, justifyContent: 'flex-end' },
  heading: { fontSize: 16, fontWeight: '700' },
  row: { width: 'match_parent', height: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  mark: { width: MARK, height: MARK, borderWidth: 2, marginRight: space.md },
  fill: { flex: 1 },
} as const;
