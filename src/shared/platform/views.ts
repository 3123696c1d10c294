export interface PdfViewProps {
  path: string;
  password?: string;
  /** The page to show, starting at 1. */
  pageNumber: number;
  onLoad: (pageCount: number) => void;
  onPageChange: (pageNumber: number) => void;
  /** `passwordRequired` also reports a wrong `password`. */
  onError: (reason: 'passwordRequired' | 'damaged') => void;
}

/** Shows a local image or Office file with zoom, and with JavaScript and remote loads off. */
export interface FileWebViewProps {
  /** Must end in the file type's extension. */
  path: string;
  onError: () => void;
}

export interface SignInWebViewProps {
  url: string;
  /** Called once, with the full URL of the navigation to SSO_REDIRECT_URL. */
  onRedirect: (redirectUrl: string) => void;
  onLoad: () => void;
  onError: () => void;
}
