import { type ReactNode, useEffect } from 'react';
import { Alert } from 'react-native';

import type { QuestionDialogProps } from './question';

/** The system's alert, which unlike a second modal can appear over an open sheet on iOS. */
export function QuestionDialog({
  question,
  cancelLabel,
  onAnswer,
}: QuestionDialogProps): ReactNode {
  useEffect(() => {
    Alert.alert(
      question.title,
      question.message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => onAnswer(false) },
        {
          text: question.confirmLabel,
          style: question.destructive ? 'destructive' : 'default',
          onPress: () => onAnswer(true),
        },
      ],
      { cancelable: true, onDismiss: () => onAnswer(false) },
    );
  }, [question, cancelLabel, onAnswer]);
  return null;
}
