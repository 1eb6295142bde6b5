import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { BrowserRouter, Route, Routes } from 'react-router';

import { InventoryProvider } from '@data/hooks/InventoryProvider';
import { SyncProvider } from '@data/sync/SyncProvider';

import { DialogProvider } from './components/dialog/DialogProvider';
import { ToastRegion } from './components/toast/ToastRegion';
import { SessionGate } from './features/account/components/SessionGate';
import { MaintenancePage } from './features/maintenance/pages/MaintenancePage';
import { DeletedThingsPage } from './features/settings/pages/DeletedThingsPage';
import { SettingsPage } from './features/settings/pages/SettingsPage';
import { StoragePage } from './features/settings/pages/StoragePage';
import { CrashPage } from './features/shell/CrashPage';
import { NotFoundPage } from './features/shell/NotFoundPage';
import { Shell } from './features/shell/Shell';
import { ThingsPage } from './features/things/pages/ThingsPage';
import type { Services } from './services/createServices';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={CrashPage}>
      <Provider store={services.store}>
        <InventoryProvider inventory={services.inventory}>
          <SyncProvider client={services.syncClient}>
            {/* Navigation renders synchronously, so that `/` can focus the search field of a new page. */}
            <BrowserRouter useTransitions={false}>
              <DialogProvider>
                <SessionGate>
                  <Routes>
                    <Route element={<Shell />}>
                      <Route element={<ThingsPage />}>
                        <Route index element={null} />
                        <Route path="thing/:thingId" element={null} />
                      </Route>
                      <Route
                        path="maintenance/:thingId?"
                        element={<MaintenancePage />}
                      />
                      <Route path="settings" element={<SettingsPage />} />
                      <Route
                        path="settings/deleted"
                        element={<DeletedThingsPage />}
                      />
                      <Route
                        path="settings/storage"
                        element={<StoragePage />}
                      />
                      <Route path="*" element={<NotFoundPage />} />
                    </Route>
                  </Routes>
                </SessionGate>
              </DialogProvider>
              <ToastRegion />
            </BrowserRouter>
          </SyncProvider>
        </InventoryProvider>
      </Provider>
    </ErrorBoundary>
  );
}
