import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactNode, use, useState } from "react";
import type { Services } from "@/services/services";
import { readClock } from "./now";

const ServicesContext = createContext<Services | null>(null);

interface Props {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: Props): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services));
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices needs a ServicesProvider above it.");
  return services;
}

// Only this app writes to the journal, so a result stays fresh until an action invalidates it.
function createQueryClient(services: Services): QueryClient {
  const { errors } = services;
  return new QueryClient({
    queryCache: new QueryCache({ onError: errors.report }),
    mutationCache: new MutationCache({
      onError: errors.report,
      onSettled: () => readClock(services),
    }),
    defaultOptions: {
      mutations: { networkMode: "always", gcTime: 1000 },
      queries: { networkMode: "always", staleTime: Infinity, retry: false, gcTime: 0 },
    },
  });
}
