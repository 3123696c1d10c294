import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import type { ViewerProps } from '../viewer/types';
import { PageNavigator } from './PageNavigator';
import { PasswordForm } from './PasswordForm';

interface PdfPagesProps extends ViewerProps {
  path: string;
  onDamagedFile: () => void;
}

export function PdfPages({ documents, item, path, onDamagedFile }: PdfPagesProps): ReactElement {
  const styles = useStyles();
  const { account, platform } = documents.service;
  const [pageNumber, setPageNumber] = useState(item.content.pageNumber ?? 1);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [password, setPassword] = useState<string>();
  const [isPasswordRequired, setIsPasswordRequired] = useState(false);

  function handleLoad(loadedPageCount: number): void {
    setPageCount(loadedPageCount);
    setPageNumber(currentPageNumber => Math.min(currentPageNumber, loadedPageCount));
  }

  function handlePasswordSubmit(enteredPassword: string): void {
    setPassword(enteredPassword);
    setIsPasswordRequired(false);
  }

  if (isPasswordRequired) {
    return <PasswordForm isRetry={password !== undefined} onSubmit={handlePasswordSubmit} />;
  }
  return (
    <>
      <View style={styles.pageArea}>
        <platform.PdfView
          path={path}
          password={password}
          pageNumber={pageNumber}
          onLoad={handleLoad}
          onPageChange={setPageNumber}
          onError={reason => (reason === 'damaged' ? onDamagedFile() : setIsPasswordRequired(true))}
        />
      </View>
      {pageCount !== null && (
        <PageNavigator
          documents={documents}
          item={item}
          pageNumber={pageNumber}
          pageCount={pageCount}
          // The password never leaves the phone, so the server cannot render an encrypted file.
          hasPageImages={account.hasFeature('assetPreviews') && password === undefined}
          onPageSelect={setPageNumber}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  pageArea: { flex: 1, padding: spacing.sm, backgroundColor: colors.insetBackground },
}));
