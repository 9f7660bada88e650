import { type ReactNode, useEffect } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useAndroidBack } from "@/hooks/navigation";
import type { LockGate } from "@/hooks/useLockGate";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Backdrop, CenteredScreen } from "@/ui/Screen";
import { ToastHost } from "../common/ToastHost";

interface Props extends LockGate {
  children: ReactNode;
}

/** Hides the app from eyes and screen readers without unmounting it, so an open form survives. */
export function LockCover({ isLocked, isCovered, unlock, children }: Props): ReactNode {
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.app, isCovered && styles.untouchable]}
      >
        {children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          {isLocked ? <Locked unlock={unlock} /> : <Backdrop />}
        </View>
      )}
      <ToastHost isCovered={isCovered} />
    </>
  );
}

const leaveApp = (): void => BackHandler.exitApp();

function Locked({ unlock }: Pick<Props, "unlock">): ReactNode {
  useAndroidBack(leaveApp);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <CenteredScreen>
      <Notice
        icon="lock-closed-outline"
        title="Stillnear is locked"
        message="Use your face, fingerprint or passcode to open your journal."
      >
        {/* Not awaited: a prompt that never answers would leave the button busy for good. */}
        <Button label="Unlock" onPress={() => void unlock()} />
      </Notice>
    </CenteredScreen>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  untouchable: { pointerEvents: "none" },
});
