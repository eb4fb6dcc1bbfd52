import {createRoot} from 'react-dom/client';
import './deviceFrame.css';
import './panel.css';
import {PreviewPage} from './PreviewPage';

export function startPanel(container) {
  createRoot(container).render(<PreviewPage />);
}
