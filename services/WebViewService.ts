import type {ComponentType, ReactNode, Ref} from 'react';
import type {LoadRequest} from '../core/portals/Address';

export interface WebPage {
  url: string;
  canGoBack: boolean;
  /** From 0 to 1. */
  progress: number;
}

export interface WebViewHandle {
  load(url: string): void;
  goBack(): void;
  reload(): void;
}

/** There is no way here to run a script, read a page or send a header. */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  /** Read once. Later pages come through `load`, in the same session. */
  startUrl: string;
  /** Answers whether the load may go ahead. Pop-ups ask too, and open in place. */
  onRequest: (request: LoadRequest) => boolean;
  onPageChange: (change: Partial<WebPage>) => void;
  /** Covers a failed load where the engine has no error page of its own. */
  renderFailure: (description: string) => ReactNode;
}

export interface WebViewService {
  View: ComponentType<WebViewProps>;
  /** Erases the cookies and site storage that closed views left behind. */
  eraseSiteData(): Promise<void>;
}
