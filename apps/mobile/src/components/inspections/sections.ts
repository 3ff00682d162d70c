import { ASSEMBLY_NAME_SUGGESTIONS, type AssemblyKind } from "@wythe/domain/conditions"
import type { Finding } from "@wythe/domain/inspections"
import { createAssemblyKey } from "@wythe/domain/reports"

export type Assembly = Pick<Finding, "assembly" | "assemblyKind">
export type Section = Assembly & { findings: Finding[] }

/** Groups findings by assembly in the order recorded, so that rows stay put while the inspector works. */
export function groupFindings(findings: readonly Finding[]): Section[] {
  const sectionsByKey = new Map<string, Section>()
  for (const finding of findings) {
    const { assembly, assemblyKind } = finding
    const key = createAssemblyKey(assembly)
    const section = sectionsByKey.get(key) ?? { assembly, assemblyKind, findings: [] }
    section.findings.push(finding)
    sectionsByKey.set(key, section)
  }
  return [...sectionsByKey.values()]
}

export function listUnusedNames(
  assemblyKind: AssemblyKind,
  sections: readonly Section[],
): string[] {
  const usedKeys = new Set(sections.map((section) => createAssemblyKey(section.assembly)))
  return ASSEMBLY_NAME_SUGGESTIONS[assemblyKind].filter(
    (name) => !usedKeys.has(createAssemblyKey(name)),
  )
}
