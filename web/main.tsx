import './configureZod';
import '@fontsource-variable/inter/opsz.css';
import './theme/global.css';

import { createRoot } from 'react-dom/client';

import { App } from './App';
import { CrashPage } from './features/shell/CrashPage';
import { createServices } from './services/createServices';
import { applyTheme } from './theme/applyTheme';

applyTheme();
const root = createRoot(document.getElementById('root') as HTMLElement);
createServices().then(
  services => root.render(<App services={services} />),
  error => {
    reportError(error);
    root.render(<CrashPage />);
  },
);
