import { useLingui } from "@lingui/react/macro";
import {
  type Destination,
  DESTINATION_NAMES,
  DESTINATIONS,
} from "@overseas/domain/destinations/destination";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import type { InstituteLabel } from "@overseas/domain/institutes/institute";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { keepPreviousData } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useEndpointQuery } from "@/session/use-endpoint-query";
import { useProfile } from "@/session/use-profile";
import { useSettings } from "@/session/use-settings";
import { Button } from "@/ui/button";
import { ChipGroup } from "@/ui/chip-group";
import { QueryView } from "@/ui/query-view";
import { RowGroup } from "@/ui/row-group";
import { SearchBox } from "@/ui/search-box";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useDebounced } from "@/ui/use-debounced";
import { AddInstituteForm } from "./add-institute-form";
import { InstituteRow } from "./institute-row";

const instituteKeys = { search: (filters: object) => ["institutes", filters] as const };

/** Searches the catalogue. Staff can add an institute that it lacks. */
export function InstitutePicker({
  onChoose,
}: {
  onChoose: (institute: InstituteLabel) => void;
}): ReactElement {
  const { t } = useLingui();
  const isStaff = useProfile().role === "counsellor";
  const isDemo = Boolean(useSettings()?.demo);
  const [search, setSearch] = useState("");
  const [place, setPlace] = useState<Destination | "all">("all");
  const [isAdding, setAdding] = useState(false);
  const filters = {
    q: useDebounced(search.trim()),
    destination: place === "all" ? undefined : place,
  };
  const query = useEndpointQuery(
    instituteKeys.search(filters),
    listInstitutes,
    { query: filters },
    { placeholderData: keepPreviousData, gcTime: 60_000, meta: { persist: false } },
  );

  if (isAdding) {
    return (
      <AddInstituteForm
        name={search}
        destination={filters.destination}
        onAdded={onChoose}
        onCancel={() => setAdding(false)}
      />
    );
  }
  const nothingFound = isStaff
    ? t`No institute matches. Try fewer words, or add it.`
    : t`No institute matches. Try fewer words, or ask your counsellor to add it.`;
  return (
    <Stack>
      <SearchBox
        label={t`Search institutes`}
        placeholder={t`Institute or city`}
        value={search}
        onChangeText={setSearch}
      />
      <ChipGroup
        label={t`Destination`}
        options={[
          { value: "all", label: t`All` },
          ...DESTINATIONS.map((value) => ({ value, label: DESTINATION_NAMES[value] })),
        ]}
        value={place}
        onChange={setPlace}
      />
      {isStaff && (
        <Button
          compact
          variant="plain"
          icon={IconPlus}
          label={t`Add one that is not listed`}
          onPress={() => setAdding(true)}
        />
      )}
      {isDemo && <Text variant="caption" color="muted">{t`These are sample institutes.`}</Text>}
      <QueryView query={query}>
        {({ items, next }) => (
          <>
            {items.length === 0 && <Text color="muted">{nothingFound}</Text>}
            <RowGroup>
              {items.map((institute) => (
                <InstituteRow
                  key={institute.id}
                  institute={institute}
                  onPress={() => onChoose(institute)}
                />
              ))}
            </RowGroup>
            {next ? (
              <Text color="muted">{t`There are more. Type part of a name or city to find them.`}</Text>
            ) : null}
          </>
        )}
      </QueryView>
    </Stack>
  );
}
