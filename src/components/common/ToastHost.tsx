import { usePathname } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { isGeneralFailure } from "@/domain/failures";
import { hideToast, type Offer, type Toast, useToast } from "@/state/toast";
import { floatingButtonSize, radius, space, tabBarHeight } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { TextButton } from "@/ui/Button";
import { Row } from "@/ui/Layout";
import { useTabBarOffset } from "@/ui/tabSpace";
import { Text } from "@/ui/Text";

const BASE_MS = 3000;
const MS_PER_CHARACTER = 50;
const OFFER_MS = 4000;

const TABS_WITH_ADD_BUTTON = ["/", "/trackers", "/archives"];

function durationOf({ message, offers }: Toast): number {
  return BASE_MS + message.length * MS_PER_CHARACTER + (offers.length > 0 ? OFFER_MS : 0);
}

/** While the app is covered, a toast that may quote the journal waits, unseen and unspoken. */
export function ToastHost({ isCovered }: { isCovered: boolean }): ReactNode {
  const styles = useStyles();
  const { toast: latest } = useToast();
  const toast = latest && (!isCovered || isGeneralFailure(latest.message)) ? latest : null;
  const offset = useTabBarOffset();
  const addButtonRoom = TABS_WITH_ADD_BUTTON.includes(usePathname())
    ? floatingButtonSize + space.gap
    : 0;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, durationOf(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, offers } = toast;

  function accept(offer: Offer): unknown {
    hideToast();
    return offer.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: offset }}
      style={[
        styles.anchor,
        { bottom: offset + tabBarHeight + space.gap + addButtonRoom },
        offers.length === 0 && styles.untouchable,
      ]}
    >
      <Row gap="none" wrap style={styles.toast}>
        <Text
          role="alert"
          color="onAction"
          style={[styles.message, offers.length < 2 && styles.wrapsBesideOffer]}
        >
          {message}
        </Text>
        {offers.length > 0 && (
          <Row gap="none" wrap style={styles.offers}>
            {offers.map((offer) => (
              <TextButton
                key={offer.label}
                label={offer.label}
                color="onAction"
                onPress={() => accept(offer)}
              />
            ))}
          </Row>
        )}
      </Row>
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: { position: "absolute", left: space.screen, right: space.screen },
  untouchable: { pointerEvents: "none" },
  toast: {
    minHeight: 56,
    alignContent: "center",
    justifyContent: "flex-end",
    columnGap: space.card,
    paddingHorizontal: space.screen,
    borderRadius: radius.card + 2,
    backgroundColor: colors.action,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  message: { flexGrow: 1, maxWidth: "100%", paddingVertical: space.gap },
  wrapsBesideOffer: { flexBasis: 140 },
  offers: { maxWidth: "100%", justifyContent: "flex-end", columnGap: space.card },
}));
