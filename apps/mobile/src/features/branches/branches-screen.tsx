import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { findBranches } from "@overseas/domain/branches/find-branches";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import IconPhone from "@tabler/icons-react-native/IconPhone";
import { type ReactElement, useState } from "react";
import { useProfile } from "@/session/use-profile";
import { useSettings } from "@/session/use-settings";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { formatPhone } from "@/ui/format-phone";
import { dial } from "@/ui/open-link";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { SearchBox } from "@/ui/search-box";
import { Text } from "@/ui/text";
import { BranchCard } from "./branch-card";
import { useBranches } from "./use-branches";

export function BranchesScreen(): ReactElement {
  const { t } = useLingui();
  const { role, branch_id } = useProfile();
  const settings = useSettings();
  const query = useBranches();
  const [search, setSearch] = useState("");
  // A line never breaks inside the number.
  const tollFree = settings && formatPhone(settings.toll_free_number).replaceAll(" ", "\u00A0");
  const count = query.data?.length;

  return (
    <Screen
      title={t`Branches`}
      subtitle={
        count
          ? plural(count, { one: "Call or visit us", other: "# places to call or visit" })
          : undefined
      }
      back={role === "student" ? "/more" : "/staff/more"}
      onRefresh={query.refetch}
    >
      {tollFree ? (
        <Button
          icon={IconPhone}
          label={t`Call toll-free ${tollFree}`}
          onPress={() => dial(tollFree)}
        />
      ) : null}
      <SearchBox
        label={t`Search branches`}
        placeholder={t`City or area`}
        value={search}
        onChangeText={setSearch}
      />
      {settings?.demo ? (
        <Text
          variant="caption"
          color="muted"
        >{t`These are sample branches, with numbers that ring nobody.`}</Text>
      ) : null}
      <QueryView query={query}>
        {(branches) => {
          const found = findBranches(branches, search).sort(
            (a, b) => Number(b.id === branch_id) - Number(a.id === branch_id),
          );
          return found.length > 0 ? (
            found.map((branch) => (
              <BranchCard key={branch.id} branch={branch} isHome={branch.id === branch_id} />
            ))
          ) : (
            <EmptyState
              icon={IconMapPin}
              title={t`No branch there`}
              message={t`Try a nearby city, or call the toll-free number.`}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
