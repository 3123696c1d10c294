import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import type { PdfViewProps } from '../../shared/platform/views';
import { fileStorage } from '../files/fileStorage';

const MAX_SCALE = 8;

function PdfDocument({
  path,
  password,
  pageNumber,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const pdfRef = useRef<PdfRef>(null);
  // Android reloads the file when any native prop changes, so later pages go through `setPage`.
  const [initialPageNumber] = useState(pageNumber);
  const visiblePageNumberRef = useRef(pageNumber);

  useEffect(() => {
    if (pageNumber !== visiblePageNumberRef.current) {
      pdfRef.current?.setPage(pageNumber);
    }
  }, [pageNumber]);

  function handlePageChange(visiblePageNumber: number): void {
    visiblePageNumberRef.current = visiblePageNumber;
    onPageChange(visiblePageNumber);
  }

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri: fileStorage.getFileUri(path) }}
      password={password}
      page={initialPageNumber}
      horizontal
      enablePaging
      maxScale={MAX_SCALE}
      trustAllCerts={false}
      renderActivityIndicator={() => <View />}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={handlePageChange}
      onError={error =>
        onError(String(error).includes('Password required') ? 'passwordRequired' : 'damaged')
      }
      style={styles.pdf}
    />
  );
}

/** iOS applies `password` only when it opens the file, so a new one remounts the view. */
export function PdfView(props: PdfViewProps): ReactElement {
  return <PdfDocument key={`${props.path} ${props.password}`} {...props} />;
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
