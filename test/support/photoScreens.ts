import { act } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

export const gesture = (name, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(name), events));

export const isKeptAwake = ({ device }) =>
  device.keepAwake.mock.calls.length > device.allowSleep.mock.calls.length;
