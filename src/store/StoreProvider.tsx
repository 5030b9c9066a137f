import { clearAllListeners } from '@reduxjs/toolkit';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { useServices } from '../services/ServicesContext';
import { createStore } from './store';

export default function StoreProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [{ store, persistor }] = useState(() => createStore(services));

  // Android unmounts the app with its activity but keeps the JavaScript runtime alive.
  useEffect(
    () => () => {
      store.dispatch(clearAllListeners());
      persistor.flush();
      persistor.pause();
    },
    [store, persistor],
  );

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </Provider>
  );
}
