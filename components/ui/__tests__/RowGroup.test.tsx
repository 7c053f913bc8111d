import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text, TextInput } from 'react-native';

import { RowGroup } from '../RowGroup';

function StatefulRow() {
  const [text, setText] = useState('');
  return <TextInput aria-label="Name" value={text} onChangeText={setText} />;
}

function Rows({ hasFirstRow }) {
  return (
    <RowGroup>
      {hasFirstRow && <Text>First</Text>}
      <StatefulRow />
    </RowGroup>
  );
}

it('keeps the state of a row when another row appears above it', () => {
  render(<Rows hasFirstRow={false} />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ada');

  screen.rerender(<Rows hasFirstRow />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
});
