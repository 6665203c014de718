// Package updatemask copies the fields that an upsert names onto a stored row.
package updatemask

import "slices"

// Fields maps the API name of each field that an update may change to a function that copies it.
type Fields[T any] map[string]func(row, item *T)

// Apply returns stored with the fields in mask taken from item. An empty mask names every field.
func (f Fields[T]) Apply(stored, item T, mask []string) T {
	for name, copyField := range f {
		if len(mask) == 0 || slices.Contains(mask, name) {
			copyField(&stored, &item)
		}
	}

	return stored
}
