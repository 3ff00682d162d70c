import type { ExternalLinks } from "../../src/services/external-links"

type OpenedLink = { kind: "dialer" | "directions" | "email" | "settings" | "url"; target?: string }

export class FakeExternalLinks implements ExternalLinks {
  openedLinks: OpenedLink[] = []
  /** False models a device with no app for the link. */
  hasHandler = true

  openDialer = (target: string) => this.openLink({ kind: "dialer", target })
  openDirections = (target: string) => this.openLink({ kind: "directions", target })
  openEmail = (target: string) => this.openLink({ kind: "email", target })
  openSettings = () => this.openLink({ kind: "settings" })
  openUrl = (target: string) => this.openLink({ kind: "url", target })

  private async openLink(link: OpenedLink) {
    if (!this.hasHandler) throw new Error(`No app handles links of kind ${link.kind}`)
    this.openedLinks.push(link)
  }
}
