import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { PlatformServices } from '../shared/platform/types';
import { createDatabaseAdapter } from './createDatabaseAdapter';
import { fileStorage } from './files/fileStorage';
import { pickFile } from './files/pickFile';
import { shareFile } from './files/shareFile';
import { getSecureRandomBytes } from './getSecureRandomBytes';
import { secureStorage } from './secureStorage';
import { subscribeToNetwork } from './subscribeToNetwork';
import { createPinnedTransport } from './transport/createPinnedTransport';
import { FileWebView } from './views/FileWebView';
import { PdfView } from './views/PdfView';
import { SignInWebView } from './views/SignInWebView';

export function createNativePlatform(): PlatformServices {
  return {
    appVersion: getVersion(),
    secureStorage,
    preferenceStorage: AsyncStorage,
    transport: createPinnedTransport(),
    fileStorage,
    createDatabaseAdapter,
    getSecureRandomBytes,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    subscribeToNetwork,
    pickFile,
    shareFile,
    openSystemSettings: () => Linking.openSettings(),
    PdfView,
    FileWebView,
    SignInWebView,
    canRenderOfficeFiles: Platform.OS === 'ios',
  };
}
