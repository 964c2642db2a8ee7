import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Row } from './Stack';

/** Buttons that share a row, and stack when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <Row wrap>
      {Children.toArray(children).map((button, index) => (
        <View
          key={isValidElement(button) ? button.key : index}
          style={{ flexGrow: 1, minWidth: 120, maxWidth: '100%' }}
        >
          {button}
        </View>
      ))}
    </Row>
  );
}
