import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import type { ColorName } from "@/theme/colors";
import { useColors } from "@/theme/themed";
import { type TextVariant, typography } from "@/theme/typography";

// A figure is large already, and would push its neighbours off the card.
const FIGURE_GROWTH = 1.2;

interface Props extends TextProps {
  variant?: TextVariant;
  /** By default, captions and overlines are faint and everything else is not. */
  color?: ColorName | undefined;
  centered?: boolean;
}

export function Text({ variant = "body", color, centered, style, ...props }: Props): ReactNode {
  const colors = useColors();
  const isFaint = variant === "caption" || variant === "overline";
  const look = {
    color: colors[color ?? (isFaint ? "caption" : "text")],
    flexShrink: 1,
    minWidth: 0,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "figure" ? FIGURE_GROWTH : undefined}
      {...props}
      style={[typography[variant], look, centered && { textAlign: "center" }, style]}
    />
  );
}
