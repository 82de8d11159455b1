import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import { ConfirmationContent, type Confirmation } from '@/components/ConfirmationContent';
import { NameForm, type NameRequest } from '@/components/NameForm';
import { OptionList, type Option } from '@/components/OptionList';
import type { ToastTone } from '@/components/Toast';

/** `close` resolves the overlay's promise. A dismissal resolves it to undefined. */
type RenderContent<Result> = (close: (result?: Result) => void) => ReactNode;

interface OverlayOptions {
  title?: string;
  /** False ignores the backdrop and the drag gesture. Android's back button still dismisses. */
  closesOnBackdrop?: boolean;
}

export interface OverlayEntry extends OverlayOptions {
  id: number;
  kind: 'sheet' | 'dialog';
  content: ReactNode;
  isClosing: boolean;
  dismiss(): void;
}

interface OverlayState {
  entries: OverlayEntry[];
  toast: { id: number; message: string; tone: ToastTone } | null;
}

export function createOverlayController() {
  const store = createStore<OverlayState>(() => ({ entries: [], toast: null }));
  let nextId = 0;

  function openOverlay<Result>(
    kind: OverlayEntry['kind'],
    options: OverlayOptions,
    renderContent: RenderContent<Result>,
  ): Promise<Result | undefined> {
    const id = nextId++;
    return new Promise((resolve) => {
      const close = (result?: Result) => {
        store.setState(({ entries }) => ({
          entries: entries.map((entry) =>
            entry.id === id ? { ...entry, isClosing: true } : entry,
          ),
        }));
        resolve(result);
      };
      const content = renderContent(close);
      const entry = { ...options, id, kind, content, isClosing: false, dismiss: () => close() };
      store.setState(({ entries }) => ({ entries: [...entries, entry] }));
    });
  }

  return {
    store,

    removeEntry: (id: number): void =>
      store.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) })),

    showToast: (message: string, tone: ToastTone = 'info'): void =>
      store.setState({ toast: { id: nextId++, message, tone } }),

    hideToast: (): void => store.setState({ toast: null }),

    showSheet: <Result,>(options: OverlayOptions, renderContent: RenderContent<Result>) =>
      openOverlay('sheet', options, renderContent),

    showDialog: <Result,>(options: OverlayOptions, renderContent: RenderContent<Result>) =>
      openOverlay('dialog', options, renderContent),

    async confirmAction({ title, ...confirmation }: Confirmation & { title: string }) {
      const isConfirmed = await openOverlay<boolean>('dialog', { title }, (close) => (
        <ConfirmationContent {...confirmation} onAnswer={close} />
      ));
      return isConfirmed === true;
    },

    chooseOption: <Id extends string>(title: string, options: Option<Id>[]) =>
      openOverlay<Id>('sheet', { title }, (close) => (
        <OptionList<Id> options={options} onSelect={close} />
      )),

    /** Resolves to true after `request.onSubmit` succeeded. A failure keeps the form open. */
    async promptName({ title, ...request }: NameRequest & { title: string }) {
      const options = { title, closesOnBackdrop: false };
      const isSubmitted = await openOverlay<boolean>('dialog', options, (close) => (
        <NameForm {...request} onClose={close} />
      ));
      return isSubmitted === true;
    },
  };
}

export type OverlayController = ReturnType<typeof createOverlayController>;
