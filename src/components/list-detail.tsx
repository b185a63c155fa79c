import { router, Stack, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIST_DETAIL_MIN_WIDTH } from '@/domain/layout/home-layout';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useHomeLayout } from '@/hooks/use-home-layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { DrawnHeader, type HeaderProps } from './drawn-header';
import { IconButton } from './icon-button';
import {
  CloseScreenContext,
  HeaderLeadingContext,
  PaneHeaderContext,
  PaneWidthContext,
  usePaneWidth,
} from './pane-context';

const LIST_WIDTH = 400;

export interface ListControls {
  /** The item that shows beside the list, to be marked. */
  openId: string | null;
  onOpen(id: string): void;
}

interface ListDetailProps {
  /** The list, with its `ScreenHeader`. */
  renderList(controls: ListControls): ReactNode;
  /** The detail screen, with its `ScreenHeader`. It leaves through `useCloseScreen`. */
  renderDetail(id: string): ReactNode;
  /** The detail's own route, which opens when there is no room beside the list. */
  getHref(id: string): Href;
  /** Fills the detail pane until an item is chosen. Without it, the list fills the screen. */
  placeholder: ReactNode;
}

/**
 * A list that shows its open item beside it in a wide Split layout. When the window narrows, the
 * item takes the list's place without remounting, so it keeps its state and any open sheet.
 */
export function ListDetail(props: ListDetailProps): ReactNode {
  const { renderList, renderDetail, getHref, placeholder } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const width = usePaneWidth();
  const [openId, setOpenId] = useState<string | null>(null);
  const hasRoom = useHomeLayout() === 'split' && windowWidth >= LIST_DETAIL_MIN_WIDTH;
  const hasDetailPane = openId !== null || (hasRoom && Boolean(placeholder));
  const isSideBySide = hasDetailPane && hasRoom;
  const isListCovered = hasDetailPane && !hasRoom;

  const closeDetail = (): void => setOpenId(null);
  const openItem = (id: string): void => (hasRoom ? setOpenId(id) : router.push(getHref(id)));
  useHardwareBack(isListCovered, closeDetail);

  const backButton = isListCovered && (
    <IconButton icon="back" label={t('common.actions.back')} onPress={closeDetail} />
  );

  return (
    <View style={styles.panes}>
      <Stack.Screen options={{ headerShown: !hasDetailPane }} />
      <Pane
        width={isSideBySide ? LIST_WIDTH : width}
        drawsHeader={hasDetailPane}
        isHidden={isListCovered}
        style={isSideBySide ? styles.list : styles.fill}
      >
        {renderList({ openId, onOpen: openItem })}
      </Pane>
      {hasDetailPane && (
        <CloseScreenContext key={openId} value={closeDetail}>
          <HeaderLeadingContext value={backButton}>
            <Pane width={isSideBySide ? width - LIST_WIDTH : width} drawsHeader style={styles.fill}>
              {openId === null ? placeholder : renderDetail(openId)}
            </Pane>
          </HeaderLeadingContext>
        </CloseScreenContext>
      )}
    </View>
  );
}

interface PaneProps {
  width: number;
  drawsHeader: boolean;
  isHidden?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Pane({ width, drawsHeader, isHidden, style, children }: PaneProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [header, setHeader] = useState<HeaderProps | null>(null);

  return (
    <View aria-hidden={isHidden} style={[style, isHidden && styles.hidden]}>
      {header && (
        <View style={[{ paddingTop: top }, header.variant === 'overlay' && styles.overlay]}>
          <DrawnHeader {...header} />
        </View>
      )}
      <PaneWidthContext value={width}>
        <PaneHeaderContext value={drawsHeader ? setHeader : null}>{children}</PaneHeaderContext>
      </PaneWidthContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  fill: { flex: 1 },
  list: { width: LIST_WIDTH, borderRightWidth: 1, borderColor: colors.border },
  // With `display: 'none'`, every row would measure 0 and the list would render them all.
  hidden: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
  overlay: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
}));
