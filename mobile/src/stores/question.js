import { create } from 'zustand';

export const useQuestion = create(() => ({ question: null, open: false, serial: 0 }));

export function answerQuestion(answer) {
  useQuestion.getState().question?.resolve(answer);
  useQuestion.setState({ open: false });
}

function ask(question) {
  answerQuestion(undefined);
  return new Promise((resolve) => {
    useQuestion.setState(({ serial }) => ({
      question: { ...question, resolve },
      open: true,
      serial: serial + 1,
    }));
  });
}

/** Asks in a sheet: `{ title, message?, content?, confirmLabel, cancelLabel?, destructive? }`. */
export const confirm = async (question) => (await ask(question)) === true;

/** A menu in a sheet: `{ title, options: [{ value, label, icon?, destructive? }] }`. */
export const choose = ask;
