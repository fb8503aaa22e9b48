import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import type { Reading } from "../../services/api/reads";
import Loaded from "../states/Loaded";
import RowDivider from "./RowDivider";

interface Props<Item> {
  reading: Reading<Item[]> & { loadMore?(): void };
  row(item: Item): ReactElement;
  empty: ReactElement;
}

/** A card of rows that draws only those in view, and loads more as the end comes near. */
export default function PagedRows<Item extends { id: string }>({
  reading,
  row,
  empty,
}: Props<Item>): ReactElement {
  return (
    <Loaded reading={reading}>
      {(items) =>
        items.length === 0 ? (
          empty
        ) : (
          <Animated.View
            entering={FadeIn.duration(120)}
            style={{ flex: 1, overflow: "hidden", borderRadius: 10 }}
          >
            <FlashList
              // A keyboard can then scroll rows that are not controls.
              tabIndex={0}
              data={items}
              keyExtractor={(item) => item.id}
              renderItem={({ item, index }) => (
                <View
                  className={
                    index === items.length - 1
                      ? "overflow-hidden rounded-b-medium"
                      : ""
                  }
                >
                  {row(item)}
                </View>
              )}
              ItemSeparatorComponent={RowDivider}
              onEndReached={reading.loadMore}
              onEndReachedThreshold={1}
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardShouldPersistTaps="handled"
            />
          </Animated.View>
        )
      }
    </Loaded>
  );
}
