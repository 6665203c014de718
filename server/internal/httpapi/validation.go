package httpapi

import (
	"errors"
	"regexp"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v5"

	"pentad/server/api"
	"pentad/server/internal/apperror"
)

// Ids are compared as text, so a UUID has one accepted spelling.
var uuidPattern = regexp.MustCompile(`^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`)

// Validation stops at the first error: listing all of them lets a 1 MB body produce two million.
var validationOptions = &openapi3filter.Options{
	KeepValidatedValue:  true,
	SkipSettingDefaults: true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateUUID)),
	},
}

// validateRequest checks the parameters and the JSON body against openapi.yaml. It leaves an upload's body unread.
func validateRequest(operation api.Operation) echo.MiddlewareFunc {
	definition := operation.Route.Operation

	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			input := &openapi3filter.RequestValidationInput{
				Request:    c.Request(),
				PathParams: map[string]string{},
				Route:      operation.Route,
				Options:    validationOptions,
			}

			for _, pathValue := range c.PathValues() {
				input.PathParams[pathValue.Name] = pathValue.Value
			}

			for _, parameter := range definition.Parameters {
				if err := openapi3filter.ValidateParameter(c.Request().Context(), input, parameter.Value); err != nil {
					return describeParameterError(parameter.Value.Name, err)
				}
			}

			if definition.RequestBody != nil && !operation.IsUpload {
				if err := validateBody(input, definition.RequestBody.Value); err != nil {
					return err
				}
			}

			return next(c)
		}
	}
}

func validateBody(input *openapi3filter.RequestValidationInput, definition *openapi3.RequestBody) error {
	if err := openapi3filter.ValidateRequestBody(input.Request.Context(), input, definition); err != nil {
		return describeBodyError(err)
	}

	// PostgreSQL cannot store U+0000 in text.
	if body, ok := input.Request.Body.(interface{ ValidatedValue() any }); ok {
		if path, found := findNullCharacter(body.ValidatedValue()); found {
			return apperror.NewInvalidField(strings.Join(path, "."), "must not contain U+0000")
		}
	}

	return nil
}

func validateUUID(text string) error {
	if !uuidPattern.MatchString(text) {
		return errors.New("must be a lowercase UUID")
	}

	return nil
}

// findNullCharacter returns the path of a string in a decoded JSON value that contains U+0000.
func findNullCharacter(value any) (path []string, found bool) {
	switch value := value.(type) {
	case string:
		return nil, strings.ContainsRune(value, 0)
	case []any:
		for index, element := range value {
			if path, found := findNullCharacter(element); found {
				return append([]string{strconv.Itoa(index)}, path...), true
			}
		}
	case map[string]any:
		for name, member := range value {
			if path, found := findNullCharacter(member); found {
				return append([]string{name}, path...), true
			}
		}
	}

	return nil, false
}

// describeParameterError and describeBodyError avoid the validator's Error(), which repeats the user's input.
func describeParameterError(name string, err error) error {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return apperror.NewInvalidField(name, schemaError.Reason)
	}

	return apperror.NewInvalidField(name, "is empty or has the wrong type")
}

func describeBodyError(err error) error {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok && len(schemaError.JSONPointer()) > 0 {
		return apperror.NewInvalidField(strings.Join(schemaError.JSONPointer(), "."), schemaError.Reason)
	}

	return apperror.New(apperror.InvalidRequest, "the body must be a JSON object with Content-Type application/json")
}
