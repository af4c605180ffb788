import { i18n } from "@/constants/i18n";
import { useDevice } from "@/contexts/DeviceContext";
import { useMessages } from "@/contexts/MessageContext";
import { useFormatters } from "@/contexts/ServicesContext";
import { getItemFacts, joinLabels } from "@/utils/labels";
import { RowLayout } from "../list/RowLayout";
import { AppIcon } from "../themed/AppIcon";
import { AppText } from "../themed/AppText";
import { RowGroup } from "../themed/OutlinedCard";

// In display order.
const FACT_ICONS = {
  serialNumber: "barcode",
  brand: "tag-outline",
  model: "cube-outline",
  location: "map-marker-outline",
  purchaseDate: "calendar-outline",
  store: "storefront-outline",
  price: "cash",
  warrantyContact: "phone-outline",
  notes: "note-text-outline",
};
const COPYABLE_FIELDS = ["serialNumber", "model", "warrantyContact"];

function FactRow({ field, label, value }) {
  const { system, haptics } = useDevice();
  const { showMessage } = useMessages();

  async function copyValue() {
    await system.copyText(value);
    haptics.playConfirmation();
    showMessage(i18n.t("itemDetail.copied", { label }));
  }

  const copyProps = COPYABLE_FIELDS.includes(field) && {
    onPress: copyValue,
    "aria-label": joinLabels([label, value]),
    accessibilityHint: i18n.t("itemDetail.copyHint"),
    trailing: <AppIcon name="content-copy" color="accent" size={18} />,
  };
  return (
    <RowLayout isCompact accessible leading={<AppIcon name={FACT_ICONS[field]} />} {...copyProps}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant={field === "notes" ? "body" : "label"} selectable={!copyProps}>
        {value}
      </AppText>
    </RowLayout>
  );
}

// The item's fields that have a value.
export function ItemFacts({ item }) {
  const facts = getItemFacts(item, Object.keys(FACT_ICONS), useFormatters()).filter(
    ({ value }) => value,
  );
  if (facts.length === 0) return null;
  return (
    <RowGroup>
      {facts.map((fact) => (
        <FactRow key={fact.field} {...fact} />
      ))}
    </RowGroup>
  );
}
