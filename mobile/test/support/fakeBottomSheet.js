import libraryMock from '@gorhom/bottom-sheet/mock';
import {
  createContext,
  Fragment,
  useContext,
  useEffect,
  useId,
  useImperativeHandle,
  useState,
} from 'react';

const SetSheets = createContext(null);

/** Like the real provider, it renders sheets beside its children, outside any screen's context. */
function BottomSheetModalProvider({ children }) {
  const [sheetsById, setSheets] = useState({});
  return (
    <SetSheets value={setSheets}>
      {children}
      {Object.entries(sheetsById).map(([id, sheet]) => (
        <Fragment key={id}>{sheet}</Fragment>
      ))}
    </SetSheets>
  );
}

/** Unlike the library's mock, it calls `onDismiss`. Without a provider it renders inline. */
function BottomSheetModal({ ref, onDismiss, children }) {
  const id = useId();
  const setSheets = useContext(SetSheets);
  useImperativeHandle(ref, () => ({ present() {}, dismiss: onDismiss }));
  useEffect(() => {
    setSheets?.((sheets) => ({ ...sheets, [id]: children }));
    return () => setSheets?.((sheets) => ({ ...sheets, [id]: null }));
  }, [setSheets, id, children]);
  return setSheets ? null : children;
}

export const fakeBottomSheet = { ...libraryMock, BottomSheetModal, BottomSheetModalProvider };
