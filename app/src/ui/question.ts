export interface Question {
  title: string;
  message?: string;
  /** Names the act: "Delete the photo", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface QuestionDialogProps {
  question: Question;
  cancelLabel: string;
  onAnswer: (confirmed: boolean) => void;
}
