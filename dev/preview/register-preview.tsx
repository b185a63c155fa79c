import type { PropsWithChildren, ReactNode } from 'react';

import { registerApp } from '@/register-app';
import { deleteExpoDatabase, openExpoSqlConnection } from '@/services/device/expo-sql-connection';
import type { Services } from '@/services/services';
import { createSessionManager } from '@/state/session';

import { getDevServerUrl } from '../dev-server-url';
import { createFakeBilling } from '../fake-billing';
import { openPreviewMediaDirectory } from './media-directory';
import { installPageStyle, previewFontScale } from './page-style';
import { previewCamera } from './preview-camera';
import { PreviewDatePicker } from './preview-date-picker';
import { PreviewDialogHost, previewDialogs } from './preview-dialogs';
import { previewFileStreams } from './preview-file-streams';
import { installLinkHandling, previewExtensions } from './preview-extensions';
import { previewFiles } from './preview-files';
import { PreviewHeader } from './preview-header';
import { PreviewMenu } from './preview-menu';
import { previewNotifications } from './preview-notifications';
import { previewPrinting } from './preview-printing';
import { previewScanner } from './preview-scanner';
import { previewSharing } from './preview-sharing';
import { PreviewSheetFrame } from './preview-sheet-frame';
import { PreviewSwitch } from './preview-switch';
import { PreviewTabs } from './preview-tabs';
import { previewSecureStorage } from './secure-storage';

const previewServices: Services = {
  camera: previewCamera,
  controls: {
    Tabs: PreviewTabs,
    Menu: PreviewMenu,
    DatePicker: PreviewDatePicker,
    Switch: PreviewSwitch,
    SheetFrame: PreviewSheetFrame,
    stackOptions: { header: (props) => <PreviewHeader {...props} /> },
    sheetOptions: { presentation: 'transparentModal' },
    modalProps: { transparent: true },
  },
  dialogs: previewDialogs,
  extensions: previewExtensions,
  files: previewFiles,
  fileStreams: previewFileStreams,
  notifications: previewNotifications,
  printing: previewPrinting,
  scanner: previewScanner,
  sharing: previewSharing,
  session: createSessionManager(previewSecureStorage, getDevServerUrl(location.hostname)),
  createBilling: createFakeBilling,
  openSqlConnection: openExpoSqlConnection,
  deleteDatabase: deleteExpoDatabase,
  openMediaDirectory: openPreviewMediaDirectory,
  setColorScheme: (colorScheme) => {
    document.documentElement.style.colorScheme =
      colorScheme === 'auto' ? 'light dark' : colorScheme;
  },
  // Intl counts from 1 for Monday to 7 for Sunday.
  useFirstWeekday: () => new Intl.Locale(navigator.language).getWeekInfo().firstDay % 7,
  useFontScale: () => previewFontScale,
  useIsScreenReaderOn: () => false,
};

function PreviewWrapper({ children }: PropsWithChildren): ReactNode {
  return (
    <>
      {children}
      <PreviewDialogHost />
    </>
  );
}

installPageStyle();
installLinkHandling();
registerApp(previewServices, PreviewWrapper);
