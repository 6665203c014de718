package api

import (
	"fmt"
	"maps"
	"slices"

	"github.com/getkin/kin-openapi/routers"
)

const defaultMaxBodyBytes = 1 << 20

// Operation is one operation of openapi.yaml, with the access rules and limits that it declares.
type Operation struct {
	ID    string
	Route *routers.Route
	// IsPublic is true for an operation that needs no token.
	IsPublic bool
	// Roles lists the roles that may call the operation. It is empty if all may.
	Roles []string
	// IsUpload is true for an operation with a multipart body.
	IsUpload     bool
	MaxBodyBytes int64
}

// LoadOperations returns every operation of openapi.yaml, ordered by path and method.
func LoadOperations() ([]Operation, error) {
	spec, err := LoadSpec()
	if err != nil {
		return nil, err
	}

	var operations []Operation

	for _, path := range slices.Sorted(maps.Keys(spec.Paths.Map())) {
		pathItem := spec.Paths.Value(path)

		for _, method := range slices.Sorted(maps.Keys(pathItem.Operations())) {
			operation, err := newOperation(&routers.Route{
				Spec:      spec,
				Path:      path,
				PathItem:  pathItem,
				Method:    method,
				Operation: pathItem.GetOperation(method),
			})
			if err != nil {
				return nil, fmt.Errorf("%s %s: %w", method, path, err)
			}

			operations = append(operations, operation)
		}
	}

	return operations, nil
}

func newOperation(route *routers.Route) (Operation, error) {
	source := route.Operation
	operation := Operation{
		ID:           source.OperationID,
		Route:        route,
		IsPublic:     source.Security != nil && len(*source.Security) == 0,
		IsUpload:     source.RequestBody != nil && source.RequestBody.Value.GetMediaType("multipart/form-data") != nil,
		MaxBodyBytes: defaultMaxBodyBytes,
	}

	if maxBodyBytes, ok := source.Extensions["x-max-body-bytes"].(float64); ok {
		operation.MaxBodyBytes = int64(maxBodyBytes)
	}

	if extension, exists := source.Extensions["x-roles"]; exists {
		roles, _ := extension.([]any)
		if len(roles) == 0 {
			return Operation{}, fmt.Errorf("x-roles must be a non-empty list, got %v", extension)
		}

		for _, role := range roles {
			operation.Roles = append(operation.Roles, fmt.Sprint(role))
		}
	}

	return operation, nil
}
