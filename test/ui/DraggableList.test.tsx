import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { DraggableList } from "@/ui/DraggableList";
import { DragHandle } from "@/ui/DragHandle";

const renderItem = jest.fn(() => <DragHandle />);
const listOf = (data) => (
  <GestureHandlerRootView>
    <DraggableList data={data} renderItem={renderItem} onReorder={() => {}} />
  </GestureHandlerRootView>
);

beforeEach(async () => {
  jest.useFakeTimers();
  await renderAsync(listOf(["One", "Two", "Three"]));
});

const pan = () =>
  screen.UNSAFE_root.find((node) => node.props.panGesture).props.panGesture.handlers;

// A drag stops the list from scrolling until it ends.
async function holdStartsDrag() {
  const setNativeProps = jest.spyOn(screen.UNSAFE_getByType(FlatList).instance, "setNativeProps");
  fireEvent(screen.getAllByTestId("drag-handle", { includeHiddenElements: true })[0], "longPress");
  await act(() => jest.advanceTimersByTimeAsync(50));
  return setNativeProps.mock.calls.some(([props]) => props.scrollEnabled === false);
}

test("holding a handle starts a drag, also after an earlier touch", async () => {
  pan().onTouchesUp();

  pan().onTouchesDown();

  expect(await holdStartsDrag()).toBe(true);
});

test.each(["onTouchesUp", "onTouchesCancelled"])(
  "a hold that JavaScript notices only after %s starts none",
  async (ending) => {
    pan().onTouchesDown();

    pan()[ending]();

    expect(await holdStartsDrag()).toBe(false);
  },
);

test("a changed row is the only one that is drawn again", async () => {
  renderItem.mockClear();

  await screen.rerenderAsync(listOf(["One", "Second", "Three"]));

  expect(renderItem.mock.calls).toMatchObject([[{ item: "Second" }]]);
});
