import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from './Button';
import { Checkbox } from './form/Checkbox';
import { Stepper } from './form/Stepper';
import { ProgressBar } from './ProgressBar';
import { SwipeToDelete } from './SwipeToDelete';
import { Touchable } from './Touchable';

function renderSwipeRow(onDelete?: () => void) {
  render(
    <SwipeToDelete itemName="Passport" onDelete={onDelete}>
      {(props) => <Checkbox {...props} title="Passport" value={false} onChange={jest.fn()} />}
    </SwipeToDelete>,
    { wrapper: GestureHandlerRootView },
  );
  return screen.getByRole('checkbox', { name: 'Passport' });
}

describe('Touchable', () => {
  // Queries also match `aria-*` props, which a native view ignores, so these read the props.
  it('gives the native view its aria-label as accessibilityLabel', () => {
    render(<Touchable aria-label="Close" onPress={jest.fn()} />);

    expect(screen.getByRole('button').props.accessibilityLabel).toBe('Close');
  });

  it.each(['busy', 'checked', 'expanded', 'selected'])(
    'gives the native view its aria-%s in accessibilityState',
    (state) => {
      render(<Touchable {...{ [`aria-${state}`]: true }} onPress={jest.fn()} />);

      expect(screen.getByRole('button').props.accessibilityState).toMatchObject({ [state]: true });
    },
  );
});

describe('Button', () => {
  it('ignores a press while busy', () => {
    const onPress = jest.fn();
    render(<Button label="Save" isBusy onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('Stepper', () => {
  it('disables the button that would pass a limit', () => {
    render(<Stepper label="Nights" value={1} min={1} max={3} onChange={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Decrease Nights' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Increase Nights' })).toBeEnabled();
  });
});

describe('ProgressBar', () => {
  it.each([
    [125, 500, 25],
    [550, 500, 100],
    [-20, 500, 0],
    [0, 0, 0],
  ])('reports %d of %d as %d percent', (value, max, expectedPercent) => {
    render(<ProgressBar label="Spent" value={value} max={max} />);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
  });
});

describe('SwipeToDelete', () => {
  it('deletes through a screen-reader action', () => {
    const onDelete = jest.fn();

    fireEvent(renderSwipeRow(onDelete), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(onDelete).toHaveBeenCalledTimes(1);
  });

  it('offers no action without onDelete', () => {
    expect(renderSwipeRow().props.accessibilityActions).toBeUndefined();
  });
});
