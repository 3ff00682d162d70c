import { useToast } from "../../components/ui"
import { useServices } from "../../services/context"

export function useOpenDirections(): (address: string) => void {
  const { externalLinks } = useServices()
  const showToast = useToast()
  return (address) => {
    externalLinks
      .openDirections(address)
      .catch(() => showToast({ message: "This device has no maps app.", isError: true }))
  }
}
